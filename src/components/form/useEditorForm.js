import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { typeAmount } from '../../../core/typedAmounts';
import { decimalMark } from '../../i18n/format';
import { selectToday } from '../../redux/selectors/days';
import { useServices } from '../../services/context';

export const asTyped = (amount) => typeAmount(amount, decimalMark);

export function useEditorForm(schema, defaultValues) {
  const today = useSelector(selectToday);
  return useForm({ defaultValues, resolver: yupResolver(schema), context: { today, decimalMark } });
}

/** The id of what an editor saves, fixed when it opens. */
export function useRecordId(givenId) {
  const { newId } = useServices();
  return useState(() => givenId ?? newId())[0];
}

/** The form's values as they would be saved. A number that can't be read is NaN. */
export const useDraft = (schema) =>
  schema.cast(useWatch(), { assert: false, context: { decimalMark } });

/** Submits at most once, however often it is pressed. `save` resolves to whether it worked. */
export function useSubmit(form, save, onSaved, onInvalid) {
  const isSubmitted = useRef(false);

  async function saveOnce(values) {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    isSubmitted.current = await save(values);
    if (isSubmitted.current) onSaved();
  }

  return { submit: () => form.handleSubmit(saveOnce, onInvalid)(), isSubmitted };
}
