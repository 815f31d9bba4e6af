import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createReport, type ReportRequest } from '../../../api/reports';
import {
  Button,
  ChoiceGroup,
  DiscardGuard,
  ErrorBanner,
  FieldError,
  Sheet,
  showSnackbar,
  Text,
  TextField,
} from '../../../components';
import { useRouteParams } from '../../../routes';
import { useProfileScope } from '../../../stores/activeProfile';
import { evictCachedEntry } from '../../../stores/lookups';

type Reason = ReportRequest['reason'];

const REASONS: Reason[] = ['incorrect', 'inappropriate', 'other'];
const MAX_COMMENT_LENGTH = 500;

export function ReportScreen() {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const scope = useProfileScope();
  const subject = useRouteParams<'Report'>();
  const [reason, setReason] = useState<Reason>();
  const [comment, setComment] = useState('');
  const [isCommentFocused, setIsCommentFocused] = useState(false);
  const [isReasonMissing, setIsReasonMissing] = useState(false);

  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: async (request: ReportRequest) => {
      // Evicted first, so that a failed write is retried without filing the report twice.
      if (subject.contentType === 'explanation') await evictCachedEntry(scope, subject.entry);
      await createReport(request);
    },
    onSuccess: () => showSnackbar({ message: t('sent') }),
  });
  const hasUnsentComment = comment.trim() !== '' && !isSuccess;

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function sendReport(): void {
    setIsReasonMissing(!reason);
    if (reason) mutate({ ...subject, profileId: scope.profileId, reason, comment: comment.trim() });
  }

  const title = t(`titles.${subject.contentType}`);
  return (
    <Sheet
      label={title}
      canDragToClose={!hasUnsentComment}
      isPinnedToEnd={isCommentFocused}
      footer={<Button label={t('send')} isLoading={isPending} onPress={sendReport} />}
    >
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{t('hint')}</Text>
      <ErrorBanner error={error} />
      <ChoiceGroup
        label={t('reason')}
        options={REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <FieldError message={isReasonMissing && !reason ? t('reasonRequired') : undefined} />
      <TextField
        label={t('comment')}
        value={comment}
        onChangeText={setComment}
        onFocus={() => setIsCommentFocused(true)}
        onBlur={() => setIsCommentFocused(false)}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
      <DiscardGuard
        isActive={hasUnsentComment}
        title={t('discard.title')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
      />
    </Sheet>
  );
}
