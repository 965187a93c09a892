import type { LucideIcon } from 'lucide-react-native';

export interface LegalDocument {
  icon: LucideIcon;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}
