import { LIMITS } from '@rovedesk/core';

/** `ann.lee+desk@example.com` becomes "Ann Lee". */
export function defaultName(email: string): string {
  const localPart = email.slice(0, email.lastIndexOf('@'));
  const words = localPart.replace(/\+.*/, '').match(/[^._-]+/g) ?? [localPart];
  const name = words.map((word) => word.replace(/^./u, (first) => first.toUpperCase())).join(' ');
  return Array.from(name).slice(0, LIMITS.name).join('');
}
