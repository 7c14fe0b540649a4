import type { CSSProperties, FormEvent, ReactElement } from 'react';

import type { DatePickerProps } from '../../src/services/device';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker(props: DatePickerProps): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }

  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    props.onConfirm(event.currentTarget.date.value);
  }

  return (
    <dialog
      ref={showDialog}
      aria-label="Date picker"
      onCancel={props.onCancel}
      style={styles.dialog}
    >
      <form onSubmit={handleSubmit} style={styles.form}>
        <input
          type="date"
          name="date"
          aria-label="Date"
          required
          defaultValue={props.value}
          min={props.minimumDate}
          max={props.maximumDate}
          style={styles.input}
        />
        <button type="button" onClick={props.onCancel} style={styles.button}>
          {props.cancelLabel}
        </button>
        <button type="submit" style={styles.button}>
          {props.confirmLabel}
        </button>
      </form>
    </dialog>
  );
}

const styles = {
  dialog: {
    colorScheme: 'light dark',
    border: 0,
    borderRadius: 20,
    padding: 24,
    pointerEvents: 'auto',
  },
  form: { display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 12, width: 240 },
  input: { gridColumn: 'span 2', height: 48, padding: '0 12px', font: '17px system-ui' },
  button: { height: 48, font: '600 15px system-ui' },
} satisfies Record<string, CSSProperties>;
