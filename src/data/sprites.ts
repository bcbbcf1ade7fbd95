import behaviourNectar from '../../assets/art/behaviour-nectar.png';
import behaviourPollen from '../../assets/art/behaviour-pollen.png';
import behaviourResting from '../../assets/art/behaviour-resting.png';
import flowerPink from '../../assets/art/flower-pink.png';
import flowerPurple from '../../assets/art/flower-purple.png';
import flowerWhite from '../../assets/art/flower-white.png';
import flowerYellow from '../../assets/art/flower-yellow.png';
import groupColeoptera from '../../assets/art/group-coleoptera.png';
import groupDiptera from '../../assets/art/group-diptera.png';
import groupHemiptera from '../../assets/art/group-hemiptera.png';
import groupHymenoptera from '../../assets/art/group-hymenoptera.png';
import groupLepidoptera from '../../assets/art/group-lepidoptera.png';
import groupOther from '../../assets/art/group-other.png';
import iconFlower from '../../assets/art/icon-flower.png';
import weatherCloudy from '../../assets/art/weather-cloudy.png';
import weatherRain from '../../assets/art/weather-rain.png';
import weatherSunny from '../../assets/art/weather-sunny.png';
import type { InsectGroupKey } from '../../types/models';

export const SPRITES = {
  behaviourNectar,
  behaviourPollen,
  behaviourResting,
  flowerPink,
  flowerPurple,
  flowerWhite,
  flowerYellow,
  iconFlower,
  weatherCloudy,
  weatherRain,
  weatherSunny,
} as const;

export const GROUP_SPRITES: Record<InsectGroupKey, number> = {
  coleoptera: groupColeoptera,
  diptera: groupDiptera,
  hemiptera: groupHemiptera,
  hymenoptera: groupHymenoptera,
  lepidoptera: groupLepidoptera,
  other: groupOther,
};
