// A push is a banner drawn by the open page, for which a browser has no permission to give.
export const readPushPermission = async () => ({ status: 'granted', canAskAgain: false });
export const askPushPermission = readPushPermission;
