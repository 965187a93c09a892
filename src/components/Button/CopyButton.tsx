import Copy from 'lucide-react-native/icons/copy';

import { useToasts } from '../../hooks/useToasts';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from './IconButton';

interface CopyButtonProps {
  /** What `value` is, such as "Gift code". */
  label: string;
  value: string;
}

export function CopyButton({ label, value }: CopyButtonProps) {
  const { clipboard } = useServices();
  const { announceSuccess } = useToasts();

  function copyValue(): void {
    clipboard.copyText(value);
    announceSuccess(`${label} copied`);
  }

  return <IconButton icon={Copy} label={`Copy ${label.toLowerCase()}`} onPress={copyValue} />;
}
