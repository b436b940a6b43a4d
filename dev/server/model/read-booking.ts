export function readBooking(_input: unknown): unknown {
  return null;
}
