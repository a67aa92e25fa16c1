import type { ProofFrameProps } from './ProofFrame';

export function ProofFrame({ url, title }: ProofFrameProps) {
  return <iframe src={url} title={title} style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }} />;
}
