import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface Unsaved {
  /** What the form is called, and the page that it is on. */
  label: string;
  path: string;
  /** What the form held before anything was typed. */
  base: unknown;
  typed: unknown;
}

interface UnsavedState {
  operatorId: string | null;
  forms: Record<string, Unsaved>;
}

/** What has been typed and not saved, kept in this browser so that a reload or an expired session loses none of it. */
export const useUnsavedStore = create(
  persist<UnsavedState>(() => ({ operatorId: null, forms: {} }), { name: 'back-office.unsaved', version: 1 }),
);

export function keepUnsaved(key: string, unsaved: Unsaved): void {
  useUnsavedStore.setState(({ forms }) => ({ forms: { ...forms, [key]: unsaved } }));
}

export function forgetUnsaved(key: string): void {
  useUnsavedStore.setState(({ forms: { [key]: forgotten, ...forms } }) => ({ forms }));
}

export const eraseUnsaved = () => useUnsavedStore.setState({ operatorId: null, forms: {} });

/** One operator is never shown what another left typed. */
export function handUnsavedTo(operatorId: string): void {
  if (useUnsavedStore.getState().operatorId !== operatorId)
    useUnsavedStore.setState({ operatorId, forms: {} });
}
