import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** `null` leaves a single button, for a plain notice. */
  cancelLabel?: string | null;
  danger?: boolean;
}

export interface AskTextOptions extends ConfirmOptions {
  label: string;
  placeholder?: string;
  initial?: string;
  /** Common answers, offered as chips for someone in gloves. */
  choices?: readonly string[];
  maxLength?: number;
  requiredMessage?: string;
}

type Question =
  { kind: 'confirm'; options: ConfirmOptions } | { kind: 'text'; options: AskTextOptions };

export type DialogRequest = Question & { id: number; answer: (text: string | null) => void };

interface DialogState {
  /** Shown one at a time, oldest first. */
  queue: DialogRequest[];
  /** Mounted hosts. The last one shows the dialog, as iOS presents only from its top modal. */
  hosts: string[];
}

export const useDialogStore = create<DialogState>(() => ({ queue: [], hosts: [] }));

let lastId = 0;

function ask(question: Question): Promise<string | null> {
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (text: string | null): void => {
      useDialogStore.setState(({ queue }) => ({ queue: queue.filter((open) => open.id !== id) }));
      resolve(text);
    };
    useDialogStore.setState(({ queue }) => ({ queue: [...queue, { ...question, id, answer }] }));
  });
}

export async function confirm(options: ConfirmOptions): Promise<boolean> {
  return (await ask({ kind: 'confirm', options })) !== null;
}

/** Resolves to trimmed text that is never empty, or to `null` when cancelled. */
export function askText(options: AskTextOptions): Promise<string | null> {
  return ask({ kind: 'text', options });
}

/** Cancels every open question, so that the next user of a shared phone sees none. */
export function dismissDialogs(): void {
  for (const request of useDialogStore.getState().queue) request.answer(null);
}

export function registerDialogHost(id: string): () => void {
  useDialogStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useDialogStore.setState(({ hosts }) => ({ hosts: hosts.filter((h) => h !== id) }));
}
