import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import {
  type FieldPath,
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { SubmitButton } from '../../../components/Button/SubmitButton';
import { Notice } from '../../../components/Feedback/Notice';
import { ScreenHeader } from '../../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../../components/Layout/ScrollScreen';
import { DiscardGuard } from '../../../components/Sheet/DiscardGuard';
import { Typography } from '../../../components/Text/Typography';
import { useToasts } from '../../../hooks/useToasts';
import type { ContentKind } from '../contentKinds';
import { type ContentFormMode, useContentNavigation } from '../contentStack';
import { type PendingRequest, useTrackedRequest } from '../useTrackedRequest';
import { PreviewFrame } from './PreviewFrame';
import { listFieldRefusals } from './refusals';

interface ContentFormLayoutProps<Values extends FieldValues, Output> {
  kind: ContentKind;
  mode: ContentFormMode;
  form: UseFormReturn<Values, unknown, Output>;
  preview: ReactNode;
  /** Which edits the record no longer allows. Shown in `edit` mode. */
  editRestriction?: string;
  onSave(values: Output): PendingRequest;
  children: ReactNode;
}

export function ContentFormLayout<Values extends FieldValues, Output>({
  kind: { noun, listRoute },
  mode,
  form,
  preview,
  editRestriction,
  onSave,
  children,
}: ContentFormLayoutProps<Values, Output>) {
  const navigation = useContentNavigation();
  const { announceSuccess } = useToasts();
  const [trackRequest, request] = useTrackedRequest();
  const { isDirty, errors } = useFormState({ control: form.control });
  const isShownByField = request.error !== undefined && listFieldRefusals(request.error).length > 0;
  const titles = { create: `New ${noun}`, edit: `Edit ${noun}`, editSeries: `Edit ${noun} series` };

  const submitForm = form.handleSubmit(async values => {
    const { error } = await trackRequest(onSave(values));
    if (error) {
      for (const { name, message } of listFieldRefusals(error)) {
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      }
    } else {
      announceSuccess(mode === 'create' ? `New ${noun} added` : 'Changes saved');
      navigation.popTo(listRoute);
    }
  });

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Typography variant="caption" color="danger" className="text-center">
          Not saved yet. Check the fields marked above.
        </Typography>
      )}
      <SubmitButton
        label={mode === 'create' ? `Add ${noun}` : 'Save changes'}
        isBusy={request.isLoading}
        error={isShownByField ? undefined : request.error}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={titles[mode]} />} footer={footer}>
      <PreviewFrame>{preview}</PreviewFrame>
      {mode === 'edit' && editRestriction !== undefined && (
        <Notice icon={Lock} message={editRestriction} />
      )}
      {mode === 'editSeries' && (
        <Notice
          icon={Repeat}
          message={`Changes apply to every upcoming ${noun} in the series, and not to one that is live.`}
        />
      )}
      <FormProvider {...form}>{children}</FormProvider>
      <DiscardGuard hasUnsavedInput={isDirty} />
    </ScrollScreen>
  );
}
