import {useColors} from '../../../theme';
import {RoundButton, type TouchableProps} from '../../../ui';
import {useFavourite} from './useFavourite';

interface Props extends Pick<TouchableProps, 'style'> {
  circleId: string;
  label: string;
}

export function FavouriteStar({circleId, ...rest}: Props) {
  const colors = useColors();
  const {on, toggle} = useFavourite(circleId);
  return (
    <RoundButton
      role="checkbox"
      aria-checked={on}
      icon={on ? 'star' : 'star-outline'}
      color={on ? colors.gold.fill : colors.quiet}
      onPress={toggle}
      {...rest}
    />
  );
}
