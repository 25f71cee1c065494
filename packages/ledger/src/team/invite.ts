export const INVITE_DAYS = 7;
export const INVITE_LENGTH = 8;

/** No 0 or O, no 1, I or L: a code is read aloud across a yard. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function inviteCodeOf(typed: string): string {
  return typed.toUpperCase().replace(/[\s-]/g, '');
}
