import type { BaseSyntheticEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/notice';
import { Button } from './button';

interface FormProps {
  id: string;
  onSubmit: (event: BaseSyntheticEvent) => void;
  /** Given while the form shows what was typed on an earlier visit. */
  onDiscardDraft?: () => void;
  children: ReactNode;
}

export function Form({ id, onSubmit, onDiscardDraft, children }: FormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <form id={id} className="stack" noValidate onSubmit={onSubmit}>
      {onDiscardDraft && (
        <Notice
          aside={
            <Button look="plain" onClick={onDiscardDraft}>
              {t('common.startOver')}
            </Button>
          }
        >
          {t('common.draftKept')}
        </Notice>
      )}
      {children}
    </form>
  );
}
