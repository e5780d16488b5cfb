import { useEffect } from 'react';

// A double of VisionCamera's Kotlin and Swift side. The library's own hooks and
// components run on top of it, through a mock of react-native-nitro-modules.

function createInitialState() {
  return {
    device: { id: 'back', position: 'back', hasTorch: true },
    deviceError: null,
    maxZoom: 8,
    permissionStatus: 'authorized',
    permissionRequestCount: 0,
    settlePermissionRequest: null,
    configurationCount: 0,
    isRunning: false,
    torchMode: 'off',
    zoom: 1,
    controlError: null,
    isPreviewReady: true,
    listeners: {},
    output: null,
  };
}

export const hardware = createInitialState();

export function resetHardware() {
  Object.assign(hardware, createInitialState());
}

/** Opening the camera completes some time after `session.start()` has resolved. */
export function completeCameraStart() {
  hardware.isRunning = true;
  hardware.listeners.started();
}

async function applyControl(changes) {
  if (!hardware.isRunning) {
    throw new Error('Camera is not active.');
  }
  if (hardware.controlError) {
    throw hardware.controlError;
  }
  Object.assign(hardware, changes);
}

function createListenerMethod(eventName) {
  return listener => {
    hardware.listeners[eventName] = listener;
    return { remove() {} };
  };
}

function createSession() {
  return {
    async configure(connections) {
      hardware.configurationCount += connections.length;
      const controller = {
        minZoom: 1,
        maxZoom: hardware.maxZoom,
        setTorchMode: torchMode => applyControl({ torchMode }),
        setZoom: zoom => applyControl({ zoom }),
      };
      return [controller];
    },
    async start() {},
    async stop() {
      if (hardware.isRunning) {
        Object.assign(hardware, {
          isRunning: false,
          torchMode: 'off',
          zoom: 1,
        });
        hardware.listeners.stopped();
      }
    },
    addOnStartedListener: createListenerMethod('started'),
    addOnStoppedListener: createListenerMethod('stopped'),
    addOnErrorListener: createListenerMethod('error'),
  };
}

const cameraFactory = {
  get cameraPermissionStatus() {
    return hardware.permissionStatus;
  },
  requestCameraPermission() {
    hardware.permissionRequestCount += 1;
    return new Promise(resolve => {
      hardware.settlePermissionRequest = permissionStatus => {
        hardware.permissionStatus = permissionStatus;
        resolve(permissionStatus === 'authorized');
      };
    });
  },
  async createDeviceFactory() {
    if (hardware.deviceError) {
      throw hardware.deviceError;
    }
    return {
      cameraDevices: [],
      getDefaultCamera: () => hardware.device,
      addOnCameraDevicesChangedListener() {},
    };
  },
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createObjectOutput({ enabledObjectTypes }) {
    hardware.output = {
      enabledObjectTypes,
      setOnObjectsScannedCallback(onObjectsScanned) {
        this.onObjectsScanned = onObjectsScanned;
      },
    };
    return hardware.output;
  },
};

const barcodeScannerFactory = {
  createBarcodeScannerOutput(options) {
    // The resolution is the sensor's, not rotated to portrait.
    hardware.output = {
      ...options,
      currentResolution: { width: 1280, height: 960 },
    };
    return hardware.output;
  },
};

const previewView = {
  convertScannedObjectCoordinatesToViewCoordinates(scannedObject) {
    if (!hardware.isPreviewReady) {
      throw new Error("PreviewView isn't ready yet!");
    }
    return { boundingBox: scannedObject.boundsInView };
  },
};

function PreviewView({ hybridRef }) {
  useEffect(() => {
    hybridRef(previewView);
  }, [hybridRef]);
  return null;
}

export const nitroModules = {
  NitroModules: {
    createHybridObject: name =>
      name === 'CameraFactory' ? cameraFactory : barcodeScannerFactory,
  },
  callback: callback => callback,
  getHostComponent: () => PreviewView,
};
