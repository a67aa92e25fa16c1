import { requestFor, type Endpoint, type InputArgs, type ReplyOf } from '@charity/rules/contract/endpoint';
import { readReply, unreachable } from '@charity/rules/contract/errors';
import { getDraftProof, uploadProof } from '@charity/rules/contract/proofs';
import { MAX_PROOF_BYTES, proofTooLarge } from '@charity/rules/contract/proofFiles';
import type { Redaction } from '@charity/rules/proofs/redaction';
import { authorization, useSessionStore } from '../stores/sessionStore';

const TIMEOUT_MS = 30_000;

interface Sending {
  method: string;
  url: string;
  body?: string | FormData;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

// XMLHttpRequest, because fetch cannot report the progress of an upload.
function send({ method, url, body, onProgress, signal }: Sending): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(authorization())) request.setRequestHeader(name, value);
    if (typeof body === 'string') request.setRequestHeader('content-type', 'application/json');
    if (onProgress) request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    else request.timeout = TIMEOUT_MS;
    request.onload = () => resolve(request);
    request.onerror = request.ontimeout = request.onabort = (event) => reject(unreachable(event));
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

function replyOf<E extends Endpoint>(target: E, status: number, text: string): ReplyOf<E> {
  if (status === 401 && target.access !== 'public') useSessionStore.setState({ token: null });
  return readReply(status, text) as ReplyOf<E>;
}

async function exchange<E extends Endpoint>(target: E, sending: Sending): Promise<ReplyOf<E>> {
  const { status, responseText } = await send(sending);
  return replyOf(target, status, responseText);
}

export function call<E extends Endpoint>(target: E, ...input: InputArgs<E>): Promise<ReplyOf<E>> {
  const { method, url, json } = requestFor(target, ...input);
  return exchange(target, { method, url, body: json });
}

export async function sendProof(
  file: File,
  redaction: Redaction | undefined,
  watching: Pick<Sending, 'onProgress' | 'signal'>,
) {
  if (file.size > MAX_PROOF_BYTES) throw proofTooLarge();
  const body = new FormData();
  if (redaction) body.append('redaction', JSON.stringify(redaction));
  body.append('file', file);
  return exchange(uploadProof, { ...requestFor(uploadProof), body, ...watching });
}

export async function fetchProof(sha256: string): Promise<Blob> {
  const noAnswer = (cause: unknown) => Promise.reject(unreachable(cause));
  const { url } = requestFor(getDraftProof, { params: { sha256 }, query: {} });
  const response = await fetch(url, { headers: authorization() }).catch(noAnswer);
  if (!response.ok) replyOf(getDraftProof, response.status, await response.text());
  return response.blob().catch(noAnswer);
}
