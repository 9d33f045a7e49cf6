import jsQR from 'jsqr';
import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CameraAccess, ScannerProps} from './types';

const FRAME_INTERVAL_MS = 120;

const openCamera = async () =>
  navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment'}});

const closeCamera = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

function readCode(video: HTMLVideoElement, canvas: HTMLCanvasElement) {
  const {videoWidth: width, videoHeight: height} = video;
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context || width === 0) {
    return undefined;
  }
  Object.assign(canvas, {width, height});
  context.drawImage(video, 0, 0);
  const {data} = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height, {inversionAttempts: 'dontInvert'})?.data;
}

export function useCameraAccess(): CameraAccess {
  const [status, setStatus] = useState<CameraAccess['status']>('undecided');

  const request = useCallback(() => {
    openCamera()
      .then(closeCamera)
      .then(
        () => setStatus('granted'),
        (error: Error) =>
          setStatus(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
      );
  }, []);

  useEffect(() => {
    // Once the user has decided, asking again shows no prompt.
    navigator.permissions
      .query({name: 'camera'})
      .then(({state}) => state !== 'prompt' && request())
      .catch(() => {});
  }, [request]);

  return {status, request};
}

export function Scanner({active, onCode, style}: ScannerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) {
      return undefined;
    }
    const camera = openCamera();
    camera.then(stream => (video.srcObject = stream)).catch(() => {});
    const canvas = document.createElement('canvas');
    const timer = setInterval(() => {
      const code = readCode(video, canvas);
      if (code) {
        latestOnCode.current(code);
      }
    }, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      video.srcObject = null;
      camera.then(closeCamera).catch(() => {});
    };
  }, [active]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        style={styles.video}
        aria-hidden
        autoPlay
        muted
        playsInline
      />
    </View>
  );
}

const styles = StyleSheet.create({
  video: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
  },
});
