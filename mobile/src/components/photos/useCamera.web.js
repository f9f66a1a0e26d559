import { LIMITS } from '@lanetend/rules';
import { useEffect, useRef, useState } from 'react';

import { useI18n } from '../../i18n';
import { radius } from '../../theme';
import { LocalFailure } from '../../utils/LocalFailure';
import { Button, Panel } from '../ui';

const VIDEO_STYLE = { width: '100%', maxHeight: '60vh', borderRadius: radius.control };

async function openStream() {
  if (!window.isSecureContext) throw new LocalFailure('camera_insecure');
  try {
    const video = { facingMode: 'environment', width: { ideal: LIMITS.photoLongSide } };
    return await navigator.mediaDevices.getUserMedia({ video });
  } catch (cause) {
    const code = cause.name === 'NotAllowedError' ? 'camera_denied' : 'camera_failed';
    throw new LocalFailure(code, { cause });
  }
}

/** A live view, because a browser's own "camera" is a file chooser that takes any picture. */
export default function useCamera() {
  const [session, setSession] = useState(null);
  // Leaving the page counts as backing out of the camera.
  useEffect(() => () => session?.onDone([]), [session]);

  async function shoot() {
    const stream = await openStream();
    const shots = await new Promise((onDone) => setSession({ stream, onDone }));
    setSession(null);
    return shots;
  }

  return { shoot, viewfinder: session && <Viewfinder {...session} /> };
}

function Viewfinder({ stream, onDone }) {
  const { t } = useI18n();
  const video = useRef(null);
  const [ready, setReady] = useState(false);

  useEffect(() => () => stream.getTracks().forEach((track) => track.stop()), [stream]);

  function attach(element) {
    video.current = element;
    if (element && element.srcObject !== stream) element.srcObject = stream;
  }

  function capture() {
    const { videoWidth: width, videoHeight: height } = video.current;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').drawImage(video.current, 0, 0);
    onDone([{ uri: canvas.toDataURL('image/jpeg'), width, height }]);
  }

  return (
    <Panel
      title={t('photos.take')}
      onClose={() => onDone([])}
      footer={
        <Button
          size="large"
          icon="camera"
          label={t('photos.shutter')}
          disabled={!ready}
          onPress={capture}
        />
      }
    >
      <video
        ref={attach}
        aria-label={t('photos.liveView')}
        onLoadedData={() => setReady(true)}
        style={VIDEO_STYLE}
        autoPlay
        muted
        playsInline
      />
    </Panel>
  );
}
