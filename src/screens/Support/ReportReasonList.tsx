import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';

import { Typography } from '../../components/Text/Typography';
import type { ReportReason } from '../../store/api/generatedApi';
import { palette } from '../../theme/tokens';

const REASON_OPTIONS: { reason: ReportReason; label: string }[] = [
  { reason: 'offensive', label: 'Offensive or hateful' },
  { reason: 'impersonation', label: 'Pretends to be someone else' },
  { reason: 'personalData', label: 'Gives away personal details' },
  { reason: 'advertising', label: 'Spam or advertising' },
];

interface ReportReasonListProps {
  value: ReportReason | null;
  onChange(reason: ReportReason): void;
}

export function ReportReasonList({ value, onChange }: ReportReasonListProps) {
  return (
    <View role="radiogroup" className="gap-2">
      {REASON_OPTIONS.map(({ reason, label }) => {
        const isSelected = reason === value;
        const Icon = isSelected ? CircleCheck : Circle;
        return (
          <Pressable
            key={reason}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(reason)}
            className={`min-h-[52px] flex-row items-center gap-3 rounded-input border px-4 py-2 active:opacity-70 ${isSelected ? 'border-brandBright bg-brand/40' : 'border-outline bg-surface'}`}
          >
            <Icon size={21} color={isSelected ? palette.content : palette.contentFaint} />
            <Typography variant="smallStrong" className="flex-1">
              {label}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}
