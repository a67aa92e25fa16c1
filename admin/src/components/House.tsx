import { HOUSE_NAMES, type HouseId } from '@charity/rules/houses';
import { book, heart, leaf, water } from 'ionicons/icons';
import { Icon } from './Icon';

const EMBLEMS: Record<HouseId, string> = { orphan: book, water, nature: leaf, sick: heart };

export function House({ houseId }: { houseId: HouseId }) {
  return (
    <span className="house">
      <span className={`disc tone-${houseId}`}>
        <Icon icon={EMBLEMS[houseId]} />
      </span>
      {HOUSE_NAMES[houseId]}
    </span>
  );
}
