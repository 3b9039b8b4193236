import CarFront from 'lucide-react-native/icons/car-front';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUnits } from '@/api/units';
import { useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { MyUnitSheet } from './MyUnitSheet';
import { STATUS_PRESENTATION } from './statusPresentation';
import { useUnitsStyles } from './styles';

/** The header button that shows the user's unit and opens its status sheet. */
export function MyUnitButton({ unitId }: { unitId: string }): ReactNode {
  const styles = useUnitsStyles();
  const { colors } = useTheme();
  const unit = useUnits().data?.find(({ id }) => id === unitId);
  const [isOpen, setIsOpen] = useState(false);
  const { icon: Icon, label } = unit
    ? STATUS_PRESENTATION[unit.status]
    : { icon: CarFront, label: 'Status unknown' };

  return (
    <>
      <Touchable
        aria-label={`My unit ${unitId}, ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.myUnitTarget}
      >
        <View style={[layoutStyles.row, styles.myUnitPill]}>
          <Icon size={SIZE.smallIcon} color={colors.onHeader} />
          <AppText
            variant="control"
            color={colors.onHeader}
            maxScale={MAX_TEXT_SCALE.bar}
            numberOfLines={1}
            style={layoutStyles.shrink}
          >
            {unitId}
          </AppText>
        </View>
      </Touchable>
      {isOpen && <MyUnitSheet unitId={unitId} unit={unit} onClose={() => setIsOpen(false)} />}
    </>
  );
}
