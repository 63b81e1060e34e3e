import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { feedbackRequest } from '../../../domain/schemas/requests';
import { FEEDBACK_CATEGORIES } from '../../../domain/vocabulary';
import { Choice } from '../../components/controls/choice';
import { optionsOf, TextArea } from '../../components/controls/fields';
import { FormScreen } from '../../components/layout/form-screen';
import { useTranslation } from '../../components/wording/use-translation';
import { useApiForm } from '../../store/forms/use-api-form';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { showToast } from '../overlays';
import { sendFeedback } from '../../store/records/business';

export function FeedbackPage(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation(paths.settings);
  const apiForm = useApiForm({
    schema: feedbackRequest,
    initial: { category: 'issue', text: '' },
    draftName: 'feedback',
    async save(body) {
      await sendFeedback(body);
      showToast(t('feedback.sent'));
      back();
    },
  });
  const { value, onChange } = useController({
    control: apiForm.form.control,
    name: 'category',
  }).field;
  return (
    <FormScreen
      title={t('feedback.title')}
      action={t('feedback.send')}
      form={apiForm}
      onBack={back}
    >
      <div className="card padded">
        <Choice
          look="segments"
          label={t('feedback.kind')}
          options={optionsOf(FEEDBACK_CATEGORIES, (category) => t(`feedback.category.${category}`))}
          value={value}
          onChange={onChange}
        />
        <TextArea
          {...apiForm.field('text')}
          label={t('feedback.text')}
          hint={t('feedback.hint')}
          rows={7}
        />
      </div>
    </FormScreen>
  );
}
