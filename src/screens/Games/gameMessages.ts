import { z } from 'zod';

const gameMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('score'), score: z.int().nonnegative() }),
  z.object({ type: z.literal('activity') }),
]);

/** Returns undefined for anything but the two messages in docs/adding-a-game.md. */
export function parseGameMessage(data: string): z.infer<typeof gameMessageSchema> | undefined {
  try {
    return gameMessageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}
