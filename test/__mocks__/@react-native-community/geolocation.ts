export default {
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((_onSuccess, onError) => onError({ code: 1, PERMISSION_DENIED: 1 })),
};
