import { useController } from 'react-hook-form';

import { Card } from '../../../components/Card/Card';
import { SwitchRow } from '../../../components/Input/SwitchRow';

export function ActiveField() {
  const {
    field: { value, onChange },
  } = useController<{ active: boolean }>({ name: 'active' });
  return (
    <Card className="px-4 py-0.5">
      <SwitchRow
        label="Active"
        description={value ? 'Players can see it' : 'Hidden from players'}
        isOn={value}
        onChange={onChange}
      />
    </Card>
  );
}
