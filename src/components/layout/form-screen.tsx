import { type BaseSyntheticEvent, type ReactNode, useId } from 'react';
import { Button } from '../controls/button';
import { Form } from '../controls/form';
import { ActionBar } from './action-bar';
import { Screen } from './screen';

interface FormScreenProps {
  title: string;
  /** The word on the button that saves. */
  action: string;
  form: {
    submit: (event?: BaseSyntheticEvent) => void;
    busy: boolean;
    problem: string | null;
    detail?: string;
    discardDraft: (() => void) | undefined;
  };
  onBack?: () => void;
  headerEnd?: ReactNode;
  children: ReactNode;
}

/** A screen that is one form with one button. */
export function FormScreen({ action, form, children, ...screen }: FormScreenProps): ReactNode {
  const id = useId();
  return (
    <Screen
      {...screen}
      footer={
        <ActionBar problem={form.problem} detail={form.detail}>
          <Button submits={id} writes busy={form.busy}>
            {action}
          </Button>
        </ActionBar>
      }
    >
      <Form id={id} onSubmit={form.submit} onDiscardDraft={form.discardDraft}>
        {children}
      </Form>
    </Screen>
  );
}
