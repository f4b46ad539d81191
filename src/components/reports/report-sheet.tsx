import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReportRequest, ReportTargetType } from '@/api/schema';
import { FormTextField } from '@/components/ui/form-text-field';
import { showConfirmation, type MenuItem } from '@/components/ui/sheets';
import { SubmitButton } from '@/components/ui/submit-button';
import { MAX_LENGTH } from '@/config/limits';
import { createReport } from '@/hooks/reports';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { i18n } from '@/i18n/i18n';
import { closeSheet, showSheet, showToast } from '@/state/overlay-store';
import { openUrl } from '@/utils/links';

function ReportForm(target: Omit<ReportRequest, 'reason'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });

  const submission = useFormSubmit(form, async ({ reason }) => {
    const { operatorEmail } = await createReport({ ...target, reason });
    if (!operatorEmail) {
      closeSheet();
      showToast(t('reports.sent'));
      return;
    }
    showConfirmation({
      title: t('reports.noAdminTitle'),
      message: t('reports.noAdminMessage', { email: operatorEmail }),
      confirmLabel: t('reports.writeToOperator'),
      variant: 'accent',
      onConfirm: () => openUrl(`mailto:${operatorEmail}`),
    });
  });

  return (
    <>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('reports.reasonLabel')}
        maxLength={MAX_LENGTH.reportReason}
      />
      <SubmitButton label={t('reports.submit')} submission={submission} />
    </>
  );
}

export function getReportItem(targetType: ReportTargetType, targetId: string): MenuItem {
  return {
    icon: 'flag',
    title: i18n.t('reports.report'),
    onPress: () => showReportSheet(targetType, targetId),
  };
}

function showReportSheet(targetType: ReportTargetType, targetId: string): void {
  showSheet({
    title: i18n.t(`reports.sheetTitle.${targetType}`),
    message: i18n.t('reports.sheetMessage'),
    body: <ReportForm targetType={targetType} targetId={targetId} />,
  });
}
