import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';

export const UNLOCK_ICONS = { face: ScanFace, fingerprint: Fingerprint, passcode: LockKeyhole };
