import {useEffect} from 'react';
import type {Form} from '../../types/calculator';
import type {FieldActions} from '../../types/form';
import {reread} from '../../utils/form/fieldState';
import type {Reader} from '../../utils/units/messages';

/** Text that was refused is read again when its box's unit or meaning changes. */
export function useRereading(form: Form, reader: Reader, dispatch: FieldActions['dispatch']) {
  useEffect(() => {
    for (const typed of reread(form, reader)) dispatch({type: 'type', ...typed});
  }, [form, reader, dispatch]);
}
