<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="2" android:scaleY="2"><path android:fillColor="#FFF" android:fillType="evenOdd" android:pathData="M41,29h26a5,5 0 0 1 5,5v27.5a3.5,3.5 0 0 0 0,7V74a5,5 0 0 1 -5,5H41a5,5 0 0 1 -5,-5v-5.5a3.5,3.5 0 0 0 0,-7V34a5,5 0 0 1 5,-5zM54,47c3,0 4,2 5.5,4s3,3 3,5c0,4 -5,3 -8.5,2.5c-3.5,0.5 -8.5,1.5 -8.5,-2.5c0,-2 1.5,-3 3,-5s2.5,-4 5.5,-4zM43.5,41.5a3,4 0 0 0 0,8a3,4 0 0 0 0,-8zM50,36a3,4 0 0 0 0,8a3,4 0 0 0 0,-8zM58,36a3,4 0 0 0 0,8a3,4 0 0 0 0,-8zM64.5,41.5a3,4 0 0 0 0,8a3,4 0 0 0 0,-8zM42.6,64.2h3.6v1.6h-3.6zM49,64.2h3.6v1.6h-3.6zM55.4,64.2h3.6v1.6h-3.6zM61.8,64.2h3.6v1.6h-3.6z" /></group>
</vector>
