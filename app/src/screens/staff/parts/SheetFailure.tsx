import type {Failure} from '../../../../store/failure';
import {useText} from '../../../hooks/useText';
import {Button, Strip} from '../../../ui';

/** Why a sheet's action failed, if it did. A toast would be hidden behind the sheet. */
export function SheetFailure({
  of: {failure, retry},
}: {
  of: {failure?: Failure; retry?: () => void};
}) {
  const {t, explain} = useText();
  return failure ? (
    <Strip role="alert" text={explain(failure)}>
      {retry && (
        <Button kind="outlined" label={t('common.retry')} onPress={retry} />
      )}
    </Strip>
  ) : null;
}
