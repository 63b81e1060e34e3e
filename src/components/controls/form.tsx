import type { BaseSyntheticEvent, KeyboardEvent, ReactNode } from 'react';
import { Notice } from '../feedback/notice';
import { useTranslation } from '../wording/use-translation';
import { Button } from './button';

interface FormProps {
  id: string;
  onSubmit: (event: BaseSyntheticEvent) => void;
  /** Given while the form shows what was typed on an earlier visit. */
  onDiscardDraft?: () => void;
  /** For a form that must be read before it is sent: Enter only closes the keyboard. */
  buttonOnly?: boolean;
  children: ReactNode;
}

function leaveOnEnter(event: KeyboardEvent): void {
  if (event.key !== 'Enter' || !(event.target instanceof HTMLInputElement)) return;
  event.preventDefault();
  event.target.blur();
}

export function Form({ id, onSubmit, onDiscardDraft, buttonOnly, children }: FormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <form
      id={id}
      className="stack"
      noValidate
      onSubmit={onSubmit}
      onKeyDownCapture={buttonOnly ? leaveOnEnter : undefined}
    >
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
