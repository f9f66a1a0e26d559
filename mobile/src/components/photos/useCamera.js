import { shootWithCamera } from '../../stores/photoActions';

/** `shoot()` resolves with the shots taken. `viewfinder` must be drawn, where the app has its own. */
export default function useCamera() {
  return { shoot: shootWithCamera, viewfinder: null };
}
