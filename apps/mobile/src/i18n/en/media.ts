export const media = {
  sizes: {
    kilobytes: '{{value}} KB',
    megabytes: '{{value}} MB',
    progress: '{{transferred}} of {{total}}',
    withType: '{{type}} · {{size}}',
  },
  saveFailed: 'Couldn’t save the file. Free up some storage and try again.',

  permissions: {
    camera: { title: 'Allow the camera', message: 'Photos need the camera. It’s only on while you take one.' },
    microphone: {
      title: 'Allow the microphone',
      message: 'Voice messages need the microphone. It’s only on while you record.',
    },
  },

  attach: {
    title: 'Attach',
    photosOrVideos: 'Photos and videos',
    videoLimit: 'Videos up to {{limit}}',
    sizeLimit: 'Up to {{limit}}',
    template: 'Template',
    templateDescription: 'An approved WhatsApp message',
    pickFailed: 'Couldn’t open that file. Try another one.',
    refusalTitles: {
      empty: 'This file is empty',
      tooLarge: 'File too large for this channel',
      unsupported: 'This file type can’t be sent',
      mixed: 'These files can’t be sent',
    },
    refusalMessages: {
      empty: '{{fileName, isolate}} has no content. Save or download it again.',
      tooLarge: '{{fileName, isolate}} is {{size}}. The limit is {{limit}}.',
      unsupported: '{{channel}} doesn’t accept {{fileName, isolate}}. Send it as a PDF instead.',
    },
    chooseAnother: 'Choose another file',
    continueWithOthers: 'Continue with the other files',
  },

  templateHeader: {
    image: 'Choose a photo',
    video: 'Choose a video',
    document: 'Choose a document',
    description: 'Shown at the top of the message',
    change: 'Change',
  },

  camera: {
    title: 'Camera',
    takePhoto: 'Take photo',
    switchCamera: 'Switch camera',
    flash: { off: 'Flash off', auto: 'Auto flash', on: 'Flash on' },
    captureFailed: 'Couldn’t take the photo. Try again.',
    unavailableTitle: 'The camera isn’t available',
    unavailableMessage: 'Close other apps that use it, then try again.',
  },

  preview: {
    recipient: 'To {{name, isolate}}',
    caption: 'Add a caption',
    separateCaption: 'This text is sent as a separate message.',
    retake: 'Retake',
    sendMany: 'Send {{fileCount}} files',
    position: 'File {{position}} of {{fileCount}}',
    removeFile: 'Remove this file',
    discardTitle: 'Discard this message?',
    discardMessage: 'The file and its caption won’t be sent.',
  },
  discard: 'Discard',

  recorder: {
    record: 'Record voice message',
    recording: 'Recording',
    slideToCancel: 'Slide to cancel',
    releaseToCancel: 'Release to cancel',
    tooShort: 'Hold to record, release to send.',
    stop: 'Stop and listen',
    delete: 'Delete recording',
    send: 'Send voice message',
    failed: 'Couldn’t record. Another app may be using the microphone.',
    stopReasons: {
      limit: 'Stopped at the 5-minute limit.',
      interruption: 'Recording was interrupted. Listen or send.',
    },
    discardTitle: 'Discard the recording?',
    discardMessage: 'This voice message hasn’t been sent.',
  },

  playback: {
    play: 'Play',
    pause: 'Pause',
    position: 'Playback position',
    forward: 'Skip forward',
    rewind: 'Skip back',
    speed: 'Playback speed {{rate}}×',
    failed: 'Couldn’t play this audio.',
  },

  transfer: {
    waiting: 'Waiting to upload',
    cancelUpload: 'Cancel upload',
    downloading: 'Downloading…',
    downloadFailed: 'Couldn’t download the file. Check your connection and try again.',
    tapToRetry: 'Tap to load',
    unavailable: 'No longer available',
  },

  viewer: {
    share: 'Share or save',
    cannotOpenTitle: 'Can’t open this file here',
    cannotOpenMessage: 'Share it to open it in another app.',
  },
};
