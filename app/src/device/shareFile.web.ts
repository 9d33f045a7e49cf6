import type * as Phone from './shareFile';

export const shareFile: typeof Phone.shareFile = async (name, jsonText) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([jsonText], {type: 'application/json'}),
  );
  link.click();
  URL.revokeObjectURL(link.href);
};

/** The download is the only copy. */
export const forgetSharedFiles: typeof Phone.forgetSharedFiles = () => {};
