import { z } from 'zod';

export const ticketMessageSchema = z.string().trim().max(2000, 'Use at most 2,000 characters.');
