import { create } from 'zustand';
import type { SandboxSheet } from '../services/billing/sandboxBilling';

interface OpenSheet {
  sheet: SandboxSheet;
  answer: (confirmed: boolean) => void;
}

export const useSandboxSheetStore = create<{ open: OpenSheet | null }>(() => ({ open: null }));

export function dismissSandboxSheet(): void {
  useSandboxSheetStore.getState().open?.answer(false);
}

export function showSandboxSheet(sheet: SandboxSheet): Promise<boolean> {
  dismissSandboxSheet();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useSandboxSheetStore.setState({ open: null });
      resolve(confirmed);
    };
    useSandboxSheetStore.setState({ open: { sheet, answer } });
  });
}
