import { LinkButton } from './LinkButton';

interface OfficialRulesLinkProps {
  onPress(): void;
  className?: string;
}

export function OfficialRulesLink(linkProps: OfficialRulesLinkProps) {
  return <LinkButton prompt="No purchase needed." label="Official rules" {...linkProps} />;
}
