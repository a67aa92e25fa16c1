export function RecoveryPrompt() {
  return null;
}
