import { emailSchema } from './fieldSchemas';

test.each([' nova@example.com ', "o'neil+play@example.co.uk", 'nova@straße.de'])(
  'the address "%s" is accepted',
  address => {
    expect(emailSchema.parse(address)).toBe(address.trim());
  },
);

test.each(['nova', 'nova@example', 'no va@example.com', 'nova@@example.com', 'josé@example.com'])(
  'the address "%s" is refused',
  address => {
    expect(emailSchema.safeParse(address).success).toBe(false);
  },
);
