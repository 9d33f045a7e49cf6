import type {Category} from '@companion/core';
import {useUpdateMeMutation} from '../../../../data/account/api';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {SwitchRow} from '../../../ui';
import {CATEGORY_LOOKS} from '../../inbox/parts/categoryLooks';

interface Props {
  category: Category;
  on: boolean;
}

/** It moves once the server has agreed, since the server decides what is sent. */
export function CategorySwitch({category, on}: Props) {
  const {t} = useText();
  const [updateMe] = useUpdateMeMutation();
  const {run, busy} = useAction(updateMe);
  return (
    <SwitchRow
      {...CATEGORY_LOOKS[category]}
      title={t(`alerts.${category}`)}
      subtitle={t(`profile.${category}Hint`)}
      value={on}
      busy={busy}
      onChange={value => run({body: {notificationPrefs: {[category]: value}}})}
    />
  );
}
