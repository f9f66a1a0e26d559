import { Modal } from 'react-native';

import { motion } from '../../theme';

export default function OverlayWindow({ label, onClose, children }) {
  return (
    <Modal
      aria-label={label}
      animationType={motion.panel}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
    </Modal>
  );
}
