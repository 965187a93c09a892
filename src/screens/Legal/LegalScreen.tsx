import { QueryContent } from '../../components/Feedback/QueryContent';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useServices } from '../../services/ServicesContext';
import { useGetServiceInfoQuery } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { DocumentBody } from './DocumentBody';
import { DocumentSkeleton } from './DocumentSkeleton';
import { buildPrivacyNotice } from './privacyNotice';
import { buildTermsOfUse } from './termsOfUse';

const DOCUMENTS = {
  terms: { title: 'Terms of use', buildDocument: buildTermsOfUse },
  privacy: { title: 'Privacy notice', buildDocument: buildPrivacyNotice },
};

/** Part of both the guest stack and the player stack. */
export function LegalScreen({ route }: Pick<PlayerScreenProps<'Legal'>, 'route'>) {
  const { title, buildDocument } = DOCUMENTS[route.params.documentName];
  const { apiUrl } = useServices();
  const infoQuery = useGetServiceInfoQuery();
  return (
    <ScrollScreen header={<ScreenHeader title={title} />} query={infoQuery}>
      <QueryContent query={infoQuery} skeleton={<DocumentSkeleton />}>
        {info => <DocumentBody {...buildDocument(info, apiUrl)} />}
      </QueryContent>
    </ScrollScreen>
  );
}
