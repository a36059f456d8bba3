export { Settings as default } from "@/lib/components/settings/settings";
