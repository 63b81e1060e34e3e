import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import type { FieldBinding } from '../../store/forms/use-api-form';
import { railOf } from '../../store/new-mandate/check-form';
import type { Calendar, MandateForm } from '../../store/new-mandate/mandate-form';
import type { RailName } from '../../../domain/vocabulary';

type Name = keyof MandateForm;

/** Binds a text field. Only a change of its own error redraws the step that holds it. */
export function useTextField(name: Name): FieldBinding {
  const { register } = useFormContext<MandateForm>();
  const { errors } = useFormState<MandateForm>({ name });
  return { ...register(name), problem: errors[name]?.message };
}

interface ChoiceBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function useChoice<Key extends Name>(name: Key): ChoiceBinding<MandateForm[Key]> {
  const { setValue, trigger, formState } = useFormContext<MandateForm>();
  return {
    value: useWatch<MandateForm>({ name }) as MandateForm[Key],
    onChange(value) {
      setValue<Name>(name, value);
      // One choice can mend or break the rule of another field.
      if (formState.isSubmitted) void trigger();
    },
  };
}

export function useRail(calendar: Calendar): RailName {
  return useWatch({ compute: (form: MandateForm) => railOf(form, calendar) });
}
