import { authorization } from '../stores/sessionStore';
import type { PdfPage } from './openPdf';
import { sourceOf } from './proofSource';
import type { Failure } from './wording';

export type Content = { pages: PdfPage[] } | { imageUrl: string };
export type Opened = { content: Content; downloadUrl: string } | { failure: Failure; downloadUrl?: string };

function failureOf(status: number): Failure {
  if (status === 410) return 'takenDown';
  return status === 429 || status >= 500 ? 'unreachable' : 'missing';
}

async function contentOf(blob: Blob): Promise<Content> {
  if (blob.type !== 'application/pdf') return { imageUrl: URL.createObjectURL(blob) };
  const { loadPdf, pagesOf } = await import('./openPdf');
  return { pages: await pagesOf(await loadPdf(await blob.arrayBuffer()).promise) };
}

export async function openProof(file: string): Promise<Opened> {
  const source = sourceOf(file);
  if (!source) return { failure: 'foreign' };

  let downloadUrl: string | undefined;
  try {
    const response = await fetch(file, { headers: source === 'draft' ? authorization() : {} });
    if (!response.ok) return { failure: failureOf(response.status) };
    const blob = await response.blob();
    // A link carries no token, so a draft is saved from memory; a web view can only save a real address.
    downloadUrl = source === 'draft' ? URL.createObjectURL(blob) : `${file}?download=1`;
    return { content: await contentOf(blob), downloadUrl };
  } catch (error) {
    console.error(error);
    return { failure: downloadUrl ? 'undrawable' : 'unreachable', downloadUrl };
  }
}
