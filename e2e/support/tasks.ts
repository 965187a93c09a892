import type { TaskRequest } from '../../src/store/api/generatedApi';
import { callApi, createUser, getServerDate } from './devServer';

/** Creates a task for the server's current day. */
export async function createTask(fields: Omit<TaskRequest, 'date'>) {
  const operator = await createUser({ role: 'operator' });
  await callApi(operator, 'POST /operator/tasks', { ...fields, date: await getServerDate() });
}
