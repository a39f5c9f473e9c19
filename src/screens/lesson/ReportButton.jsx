import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  lengthOf,
  REPORT_LENGTH,
  REPORT_REASONS,
  reportInput,
} from '../../../rules/inputs.js';
import { useInput, useSchemaForm } from '../../hooks/useSchemaForm';
import { useAccount, useServices } from '../../hooks/useServices';
import Button from '../../ui/components/Button';
import Field from '../../ui/components/Field';
import IconButton from '../../ui/components/IconButton';
import Options from '../../ui/components/Options';
import Problem from '../../ui/components/Problem';
import Sheet from '../../ui/components/Sheet';

const ReportSheet = ({ form, onSend, onClose }) => {
  const { t } = useTranslation();
  const reason = useInput(form, 'reason');
  const text = useInput(form, 'text');
  return (
    <Sheet
      title={t('report.title')}
      onClose={onClose}
      footer={
        <>
          <Problem message={reason.error} />
          <Button
            label={t('report.send')}
            disabled={form.formState.isSubmitting}
            onPress={form.handleSubmit(onSend)}
          />
        </>
      }
    >
      <Options
        label={t('report.reason')}
        options={REPORT_REASONS.map(value => ({
          value,
          title: t(`report.reasons.${value}`),
        }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <Field
        multiline
        label={t('report.details')}
        hint={t('common.fraction', {
          value: lengthOf(text.value),
          max: REPORT_LENGTH,
        })}
        error={text.error}
        value={text.value}
        onChangeText={text.onChange}
      />
    </Sheet>
  );
};

/** The flag. It holds the draft, so closing the sheet loses nothing typed. */
const ReportButton = ({ step: { lessonId, stepIndex } }) => {
  const { t } = useTranslation();
  const { notice } = useServices();
  const { learner, record } = useAccount();
  const form = useSchemaForm(reportInput, { reason: null, text: '' });
  const [isOpen, setOpen] = useState(false);

  const send = report => {
    const { language, translation } = learner.get().user;
    record('questionReported', {
      ...report,
      lessonId,
      stepIndex,
      language,
      translation,
    });
    form.reset();
    setOpen(false);
    notice.set({ key: 'report.thanks' });
  };

  return (
    <>
      <IconButton
        icon="flag-outline"
        label={t('report.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ReportSheet form={form} onSend={send} onClose={() => setOpen(false)} />
      )}
    </>
  );
};

export default ReportButton;
