export { Licences as default } from "@/lib/components/settings/licences";
