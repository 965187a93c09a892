import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from '../../../src/services/nativeViews';

const INPUT_MODES = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DateTimePicker({
  isOpen,
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  if (!isOpen) {
    return null;
  }
  const { type, pattern } = INPUT_MODES[mode];
  return (
    <dialog ref={showDialog} onCancel={onCancel}>
      <form action={formData => onConfirm(parseISO(String(formData.get('value'))))}>
        <label>
          {title}
          <input name="value" type={type} required defaultValue={format(value, pattern)} />
        </label>
        <button>Confirm</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
