export { Terms as default } from "@/lib/components/settings/terms";
