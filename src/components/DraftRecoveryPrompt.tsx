export function DraftRecoveryPrompt(): null {
  return null;
}
