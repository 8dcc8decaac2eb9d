const CODE_PATTERN = /^[A-Za-z0-9]{1,32}$/;
// Not anchored, because a shared message has text around its link.
const LINK_PATTERN = /(?:^|\s)(\S+)\/invite\/([A-Za-z0-9]{1,32})\b/;

/** `serverAddress` is null for a bare code. It is not validated here. */
type InviteReference = { code: string; serverAddress: string | null };

export function isInviteCode(text: string): boolean {
  return CODE_PATTERN.test(text);
}

/** Reads a code or a whole invite link. Returns null if `text` is neither. */
export function parseInviteInput(text: string): InviteReference | null {
  const trimmed = text.trim();
  if (isInviteCode(trimmed)) return { code: trimmed, serverAddress: null };
  const [, serverAddress, code] = LINK_PATTERN.exec(trimmed) ?? [];
  return serverAddress && code ? { code, serverAddress } : null;
}
