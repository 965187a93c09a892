import { ListRow } from '../../components/List/ListRow';
import { Avatar } from '../../components/Media/Avatar';
import { useAccount } from '../../hooks/useHome';
import type { Account } from '../../store/api/generatedApi';

function describeIneligibility({ role, status }: Account): string | null {
  if (role === 'operator') {
    return "Operators aren't ranked.";
  }
  return status === 'suspended' ? "Suspended accounts aren't ranked." : null;
}

interface UnrankedRowProps {
  title: string;
  /** Shown unless the account cannot be ranked at all. */
  hint: string;
}

export function UnrankedRow({ title, hint }: UnrankedRowProps) {
  const account = useAccount();
  return (
    <ListRow
      title={title}
      subtitle={describeIneligibility(account) ?? hint}
      leading={<Avatar avatarKey={account.avatarKey} />}
    />
  );
}
