const read = (method) => (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });

// React Native's Blob has no text() or bytes().
export const blobToText = read('readAsText');
export const blobToDataUrl = read('readAsDataURL');
