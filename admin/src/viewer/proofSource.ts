/** The only two addresses that the viewer loads. Anything else could pass a stranger's file off as a proof. */
export function sourceOf(file: string): 'published' | 'draft' | null {
  if (/^\/transparency\/proofs\/[0-9a-f]{64}$/.test(file)) return 'published';
  return /^\/admin\/api\/proofs\/[0-9a-f]{64}$/.test(file) ? 'draft' : null;
}
