export function findLink(text: string): string | null {
  return /^https?:\/\/\S+$/m.exec(text)?.[0] ?? null;
}

export function findSignInCode(text: string): string | null {
  return /^\d{8}$/m.exec(text)?.[0] ?? null;
}

export function findSignInToken(text: string): string | null {
  return /\/auth\/open\?token=([\w-]+)/.exec(text)?.[1] ?? null;
}
