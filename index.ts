import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/expo/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server origin at build time');

registerApp(createDeviceServices(apiUrl));
