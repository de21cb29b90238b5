import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';

export const ABSENCE_ICONS = { other: CalendarOff, sick: Thermometer, vacation: TreePalm };
