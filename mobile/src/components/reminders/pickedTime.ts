export interface TimeDialogProps {
  title: string;
  /** "HH:mm" */
  time: string;
  /** Called once, with null if the user backs out. */
  onDone: (time: string | null) => void;
}

// The phones' pickers are run in UTC, so that no zone or clock change can shift what is picked.
export const dateOf = (time: string) => new Date(`2001-01-15T${time}:00Z`);
export const timeOf = (date: Date) => date.toISOString().slice(11, 16);
